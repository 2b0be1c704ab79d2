const BOTTLE = {
  itemName: 'Bottle',
  searchTerm: 'plastic bottle',
  streamId: 'pmd',
  confidencePercent: 93,
  alternatives: ['glass', 'residual', 'park'],
};

/** A made-up chat completion that sees a plastic bottle. */
export function chatReply(answer = {}, choice = {}) {
  const message = { role: 'assistant', content: JSON.stringify({ ...BOTTLE, ...answer }) };
  return { choices: [{ index: 0, finish_reason: 'stop', message, ...choice }] };
}

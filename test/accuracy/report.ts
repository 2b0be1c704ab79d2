import { BATCHES, scoreBatch } from './score';

for (const name of BATCHES) {
  const { answers, wrong, sure, sureButWrong, hazardToBag } = scoreBatch(name);
  console.log(
    `${name}: ${answers.length - wrong.length} of ${answers.length} right, ${sure.length} sure, ` +
      `${sureButWrong.length} sure but wrong, ${hazardToBag.length} hazards to a bag`,
  );
  for (const { query, postcode, expected, verdict, id = '-', streamId = '-' } of wrong) {
    console.log(
      `  ${query} (${postcode}): ${verdict} ${id} ${streamId}, not ${expected.join(' or ')}`,
    );
  }
}

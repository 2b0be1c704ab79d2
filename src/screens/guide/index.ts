export * from './categories-screen';
export * from './category-screen';
export * from './item-screen';
export * from './marks-screen';

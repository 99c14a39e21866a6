export const PRODUCT_NAME = 'Fantasy Basketball Analytics';

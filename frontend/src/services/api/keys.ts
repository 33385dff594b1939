export const ORGS_KEY = ['orgs'];
export const CATEGORIES_KEY = ['categories'];

// Nothing wakes a closed page.
export {};

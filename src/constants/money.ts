export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;

export const EXPENSE_CATEGORIES = ['materials', 'rent', 'supplies', 'other'] as const;

/** The `localStorage` keys through which end-to-end tests control the preview. */
export const CLOCK_OFFSET_KEY = 'jalon-dev:clock-offset-seconds';
export const PURCHASE_OUTCOME_KEY = 'jalon-dev:purchase-outcome';
export const REMINDER_KEY = 'jalon-dev:reminder';
export const REMINDER_PERMISSION_KEY = 'jalon-dev:reminder-permission';

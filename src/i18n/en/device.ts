export const device = { reminderChannel: 'Review reminders' } as const;

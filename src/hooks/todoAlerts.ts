// SCAFFOLD
export function useTodoAlerts(): void {}

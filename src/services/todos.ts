// SCAFFOLD
export type TodoSource = object;

declare module 'react-native-web' {
  export const InteractionManager: { setDeadline(deadlineMs: number): void };
}

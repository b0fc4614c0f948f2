import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

// React Native's own mock of AppState never calls its listeners.
jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

beforeEach(() => void (AppState.currentState = 'active'));

export async function sendAppTo(state: 'active' | 'background'): Promise<void> {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}

import { AppState } from 'react-native';

function onAppState(wanted: 'active' | 'background', listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export function onForeground(listener: () => void): () => void {
  return onAppState('active', listener);
}

export function onBackground(listener: () => void): () => void {
  return onAppState('background', listener);
}

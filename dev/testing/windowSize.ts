/// <reference types="jest" />
import { Dimensions, type ScaledSize } from 'react-native';

export const SMALL_WINDOW = { width: 320, height: 568, fontScale: 1 };

const defaultWindow = Dimensions.get('window');

/** Call before rendering. Each test starts with the preset's window. */
export function setWindowSize(size: Partial<ScaledSize>): void {
  Dimensions.set({ window: { ...defaultWindow, ...size } });
}

beforeEach(() => setWindowSize(defaultWindow));

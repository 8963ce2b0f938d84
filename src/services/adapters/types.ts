import type { RefObject } from 'react';
import type { View } from 'react-native';

export type Unsubscribe = () => void;

/** Persistent string storage. On Android, a value over 2 MB cannot be read back. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

/** One secret in the iOS Keychain or the Android Keystore. */
export interface SecureStorage {
  getSecret(): Promise<string | null>;
  setSecret(value: string): Promise<void>;
  removeSecret(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. An unknown state is reported as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface DeepLinks {
  /** Returns the URL that launched the app, or null for an ordinary launch. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

interface DeviceLocale {
  /** Returns lowercase ISO 639-1 codes in order of preference. */
  getLanguageCodes(): string[];
}

interface SystemAppearance {
  /** Sets the scheme of system views, such as the share sheet. `system` removes the override. */
  setColorScheme(scheme: 'system' | 'dark' | 'light'): void;
}

export interface Haptics {
  playSelection(): void;
  playConfirmation(): void;
}

interface UuidGenerator {
  createUuid(): string;
}

export interface PickedImage {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ImagePicker {
  /** Resolves with null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
  /** Builds a multipart body that holds `image` in the field `fieldName`. */
  createFormData(fieldName: string, image: PickedImage): Promise<FormData>;
}

interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Returns the URI of a PNG of exactly `size` pixels. The view must be mounted and laid out. */
  capturePng(viewRef: RefObject<View | null>, size: PixelSize): Promise<string>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/**
 * The system share sheet. Dismissing the sheet is not an error. On some devices the promise never
 * settles, so callers handle a rejection but make no state depend on the resolution.
 */
export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareImage(uri: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the copies that were kept for receiving apps. */
  removeSharedFiles(): void;
}

export interface PhotoLibrary {
  /** Requests write access where the platform requires it, then saves the image at `uri`. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}

/** The platform capabilities that an entry point passes to the app. */
export interface Adapters {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  deepLinks: DeepLinks;
  deviceLocale: DeviceLocale;
  appearance: SystemAppearance;
  haptics: Haptics;
  uuid: UuidGenerator;
  imagePicker: ImagePicker;
  viewCapture: ViewCapture;
  shareSheet: ShareSheet;
  photoLibrary: PhotoLibrary;
}

type PhotoPickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** Opens the system's photo library picker. */
  pickPhoto(): Promise<PhotoPickResult>;
}

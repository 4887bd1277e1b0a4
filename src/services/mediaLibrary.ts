export interface MediaLibrary {
  /** Adds the image at the absolute `uri` to the photo library, asking for add-only access. */
  saveImage: (uri: string) => Promise<'saved' | 'denied'>;
}

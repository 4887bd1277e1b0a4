/** `FileReader` is the only native base64 encoder of bytes in the WebView of iOS 17. */
export function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onloadend = () => {
      const { result, error } = reader;
      if (typeof result === 'string') resolve(result.slice(result.indexOf(',') + 1));
      else reject(new Error('FileReader failed', { cause: error }));
    };
    reader.readAsDataURL(blob);
  });
}

/** The publisher's documents. Each is an optional build setting. */
export interface LegalUrls {
  termsUrl?: string;
  privacyUrl?: string;
}

import { ApiError } from '../http/api-error.js';
import { GLB_CONTENT_TYPE, USDZ_CONTENT_TYPE } from '../model-files/model-file.js';
import { detectContentType, SIGNATURE_LENGTH } from './file-signature.js';

const HEAD_LENGTH = 1024;
// A ZIP ends with this record, followed by a comment of up to 65,535 bytes.
const ZIP_END_RECORD_LENGTH = 22;
const TAIL_LENGTH = ZIP_END_RECORD_LENGTH + 65_535;
const ZIP_END_SIGNATURE = Buffer.from('504b0506', 'hex');
const GLB_JSON_OFFSET = 20;
const UNDECODABLE_EXTENSIONS = ['"KHR_texture_basisu"', '"KHR_meshopt_compression"'];
const EXTENSION_OVERLAP_LENGTH = Math.max(...UNDECODABLE_EXTENSIONS.map((name) => name.length));

export interface UploadRules {
  contentTypes: string[];
  maxByteLength: number;
  /** The length that the client declared earlier, if any. */
  expectedByteLength?: number;
}

export interface UploadSummary {
  contentType: string;
  /** The server cannot decode this model, and needs a converted GLB to derive share files. */
  requiresGlb: boolean;
}

/** Checks an upload's size and format as it streams, keeping only its first and last bytes. */
export class UploadInspector {
  private head = Buffer.alloc(0);
  private tail = Buffer.alloc(0);
  private byteLength = 0;
  private hasUndecodableExtension = false;

  constructor(private readonly rules: UploadRules) {}

  /** Refuses a request by its Content-Length, before its body is read. */
  checkLength(byteLength: number): void {
    this.checkMaxLength(byteLength);
    const { expectedByteLength = byteLength } = this.rules;
    if (byteLength < expectedByteLength) {
      throw new ApiError(
        'file_mismatch',
        `The file has ${byteLength} bytes, but byteLength is ${expectedByteLength}`,
      );
    }
  }

  /** Yields `source` unchanged, and throws in place of ending when the file is not acceptable. */
  async *inspectChunks(source: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of source) {
      this.inspectChunk(chunk);
      yield chunk;
    }
    this.checkLength(this.byteLength);
    this.checkCompleteness();
  }

  getSummary(): UploadSummary {
    const contentType = this.getContentType();
    return {
      contentType,
      requiresGlb: contentType === USDZ_CONTENT_TYPE || this.hasUndecodableExtension,
    };
  }

  private inspectChunk(chunk: Buffer): void {
    const chunkOffset = this.byteLength;
    this.byteLength += chunk.length;
    this.checkMaxLength(this.byteLength);
    if (this.head.length < HEAD_LENGTH) {
      this.head = Buffer.concat([this.head, chunk.subarray(0, HEAD_LENGTH - this.head.length)]);
    }
    if (this.head.length >= SIGNATURE_LENGTH && this.getContentType() === GLB_CONTENT_TYPE) {
      this.scanGlbJson(chunk, chunkOffset);
    }
    this.tail = Buffer.concat([this.tail, chunk]).subarray(-TAIL_LENGTH);
  }

  private scanGlbJson(chunk: Buffer, chunkOffset: number): void {
    if (this.head.length < GLB_JSON_OFFSET) return;
    const remainingJsonLength = GLB_JSON_OFFSET + this.head.readUInt32LE(12) - chunkOffset;
    if (remainingJsonLength <= 0) return;

    // The overlap finds a name that is split across two chunks.
    const json = Buffer.concat([
      this.tail.subarray(-EXTENSION_OVERLAP_LENGTH),
      chunk.subarray(0, remainingJsonLength),
    ]);
    this.hasUndecodableExtension ||= UNDECODABLE_EXTENSIONS.some((name) => json.includes(name));
  }

  private checkMaxLength(byteLength: number): void {
    const { maxByteLength, expectedByteLength = maxByteLength } = this.rules;
    if (byteLength > maxByteLength) {
      throw new ApiError('payload_too_large', `The file exceeds ${maxByteLength} bytes`);
    }
    if (byteLength > expectedByteLength) {
      throw new ApiError(
        'file_mismatch',
        `The file exceeds its byteLength of ${expectedByteLength}`,
      );
    }
  }

  private getContentType(): string {
    const contentType = detectContentType(this.head);
    if (!contentType || !this.rules.contentTypes.includes(contentType)) {
      throw new ApiError(
        'unsupported_format',
        `The file's bytes are not ${this.rules.contentTypes.join(' or ')}`,
      );
    }
    return contentType;
  }

  private checkCompleteness(): void {
    const contentType = this.getContentType();
    if (contentType === GLB_CONTENT_TYPE && !this.isCompleteGlb()) {
      throw new ApiError('file_incomplete', 'The GLB is shorter than its header states');
    }
    if (contentType === USDZ_CONTENT_TYPE && !this.isCompleteZip()) {
      throw new ApiError('file_incomplete', 'The USDZ has no ZIP end record');
    }
    if (contentType === USDZ_CONTENT_TYPE && !this.hasUsdEntry()) {
      throw new ApiError('unsupported_format', 'The ZIP file holds no USD layer');
    }
  }

  /** The first entry's name is in the head, and the ZIP's directory of names is in the tail. */
  private hasUsdEntry(): boolean {
    return [this.head, this.tail].some((bytes) => /\.usd/i.test(bytes.toString('latin1')));
  }

  private isCompleteZip(): boolean {
    const recordOffset = this.tail.lastIndexOf(ZIP_END_SIGNATURE);
    return recordOffset >= 0 && recordOffset + ZIP_END_RECORD_LENGTH <= this.tail.length;
  }

  private isCompleteGlb(): boolean {
    return this.head.length >= GLB_JSON_OFFSET && this.head.readUInt32LE(8) <= this.byteLength;
  }
}

import { type ArgumentMetadata, StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUES = 10;

/** Nest's pipe skips a parameter that declares no schema. This one fails the request instead. */
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => {
        const messages = this.formatIssueMessages(issues.slice(0, MAX_REPORTED_ISSUES));
        return new ApiError('invalid_request', messages.join('; '));
      },
    });
  }

  override transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    if (metadata.type !== 'custom' && !metadata.schema) {
      throw new Error(`A ${metadata.type} parameter of this route declares no schema`);
    }
    return super.transform(value, metadata);
  }
}

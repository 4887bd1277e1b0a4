import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { RecordDeleter } from './record-deleter.js';

@Module({
  imports: [UsersModule],
  providers: [RecordDeleter],
  exports: [RecordDeleter],
})
export class SyncModule {}

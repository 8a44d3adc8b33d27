import {
  createJobHandler,
  createRecurringJobHandler,
} from '../../jobs/jobTypes.ts';
import { deletePhotoFilesJob } from './schemas.ts';
import {
  deletePhotoFiles,
  deleteUnreferencedUploads,
  expirePhotos,
} from './service.ts';

const EVERY_TEN_MINUTES = '*/10 * * * *';

export const retentionJobHandlers = [
  createRecurringJobHandler('expire_photos', expirePhotos, EVERY_TEN_MINUTES),
  createRecurringJobHandler(
    'delete_unreferenced_uploads',
    deleteUnreferencedUploads,
    EVERY_TEN_MINUTES,
  ),
  createJobHandler(deletePhotoFilesJob, deletePhotoFiles),
];

import { createS3ObjectStore, type ObjectStore } from '../../functions/src/media/objectStore';

/** Returns the production S3 client, pointed at the in-memory server, which ignores signatures. */
export function connectMediaServer(mediaServerUrl: string): ObjectStore {
  return createS3ObjectStore({
    bucketUrl: mediaServerUrl,
    region: 'local',
    accessKeyId: 'unused',
    secretAccessKey: 'unused',
  });
}

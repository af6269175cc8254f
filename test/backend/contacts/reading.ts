import { fileTasks } from '@/backend/services/contacts/fileTasks';

const jobFor = (content, options) => ({
  bytes: Buffer.from(content),
  saved: '[]',
  options: { region: 'KR', ...options },
});

export const preview = async (content, options = {}) => JSON.parse(await fileTasks.preview(jobFor(content, options)));

/** The contacts that an import would store. */
export async function imported(content) {
  const { batches } = await fileTasks.prepareImport(jobFor(content, {}));
  return batches.flatMap((batch) => JSON.parse(batch));
}

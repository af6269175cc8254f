import { bilingual } from '../bilingual';

export const files = bilingual({
  en: {
    file_too_large: 'File exceeds 50 MB',
    company_storage_full: 'Your company’s storage is full. Delete some files, or ask for more room',
    file_missing: 'The upload holds no file',
    upload_broken: 'The upload was cut short. Try again',
    attachment_not_found: 'That file no longer exists, or is not yours to see',
    transfer_cancelled: 'The transfer was cancelled',
    file_unreadable: 'This file cannot be read on this device',
    photo_unreadable: 'This photo’s format or size cannot be shown. Attach it as a file instead',
  },
  ko: {
    file_too_large: '파일이 50MB를 초과합니다',
    company_storage_full: '회사의 저장 공간이 가득 찼습니다. 파일을 삭제하거나 용량을 늘려 달라고 요청하세요',
    file_missing: '업로드할 파일이 없습니다',
    upload_broken: '업로드가 중단되었습니다. 다시 시도하세요',
    attachment_not_found: '삭제되었거나 볼 수 없는 파일입니다',
    transfer_cancelled: '전송을 취소했습니다',
    file_unreadable: '기기에서 이 파일을 읽을 수 없습니다',
    photo_unreadable: '표시할 수 없는 형식이나 크기의 사진입니다. 파일로 첨부하세요',
  },
});

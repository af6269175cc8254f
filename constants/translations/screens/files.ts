import { bilingual } from '../bilingual';

export const files = bilingual({
  en: {
    attach: 'Attach',
    sources: { file: 'File', photo: 'Photo', camera: 'Camera' },
    denied: {
      photo: 'Photo access is off, so photos cannot be picked.',
      camera: 'Camera access is off, so photos cannot be taken.',
    },
    camera: { take: 'Take photo', failed: 'No camera could be opened. Check that one is connected and not in use.' },
    dropHere: 'Drop files to attach them',
    noFolders: 'Folders cannot be attached. Zip the folder first.',
    view: 'View %{name}',
    save: 'Save %{name}',
    share: 'Share %{name}',
    cancel: 'Cancel %{name}',
    saved: 'Saved %{name}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  ko: {
    attach: '첨부',
    sources: { file: '파일', photo: '사진', camera: '카메라' },
    denied: {
      photo: '사진 접근 권한이 꺼져 있어 사진을 고를 수 없습니다.',
      camera: '카메라 권한이 꺼져 있어 사진을 찍을 수 없습니다.',
    },
    camera: { take: '사진 찍기', failed: '카메라를 열 수 없습니다. 연결되어 있는지, 사용 중은 아닌지 확인하세요.' },
    dropHere: '파일을 여기에 놓아 첨부하세요',
    noFolders: '폴더는 첨부할 수 없습니다. 먼저 압축하세요.',
    view: '%{name} 보기',
    save: '%{name} 저장',
    share: '%{name} 공유',
    cancel: '%{name} 취소',
    saved: '%{name} 파일을 저장했습니다',
    zoomIn: '확대',
    zoomOut: '축소',
  },
});

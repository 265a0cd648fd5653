import { defineStrings } from '../../i18n/index.ts';

export const useStrings = defineStrings('notes', {
  en: {
    premium: 'Premium',
    emptyTitle: 'No notes yet',
    emptyBody: 'Study notes for each subject appear here as they are published.',
    refresh: 'Check again',
    offlineList: 'Notes need a connection the first time.',
    offlineNote: 'This note is not on the phone yet.',
    offlineBody: 'A note that you have opened once can be read offline.',
    locked: 'This note is for Premium members',
    withdrawn: 'This note has been withdrawn.',
    backToNotes: 'Back to notes',
    image: 'Picture',
    imageFailed: 'The picture could not be loaded.',
  },
  zh: {
    premium: '会员',
    emptyTitle: '还没有笔记',
    emptyBody: '各科学习笔记发布后会出现在这里。',
    refresh: '刷新',
    offlineList: '第一次查看笔记需要联网。',
    offlineNote: '这篇笔记还没有存到手机上。',
    offlineBody: '打开过一次的笔记，离线也能阅读。',
    locked: '这篇笔记仅限会员阅读',
    withdrawn: '这篇笔记已下架。',
    backToNotes: '返回笔记列表',
    image: '插图',
    imageFailed: '图片没能加载。',
  },
});

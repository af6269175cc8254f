import { bilingual } from '../bilingual';

export const admin = bilingual({
  en: {
    title: 'Administration',
    summary: 'Members, invitations and the log',
    sections: { members: 'Members', invitations: 'Invitations', company: 'Company', log: 'Log' },
    members: {
      search: 'Search members',
      admin: 'Admin',
      deactivated: 'Deactivated',
      makeAdmin: {
        action: 'Make admin',
        question: 'Make %{name} an admin?',
        effect: 'Admins manage members, other admins included, and the company’s calendar and contact groups.',
      },
      makeMember: {
        action: 'Remove admin role',
        question: 'Remove the admin role from %{name}?',
        effect: 'Only an admin can give it back.',
      },
      deactivate: {
        action: 'Deactivate',
        question: 'Deactivate %{name}?',
        effect: 'They are signed out everywhere at once. Their messages and shared contacts stay.',
      },
      reactivate: {
        action: 'Reactivate',
        question: 'Reactivate %{name}?',
        effect: 'They can sign in again, as a member.',
      },
    },
    revoke: { action: 'Revoke', question: 'Revoke the invitation to %{email}?' },
    company: {
      profile: 'Company profile',
      saved: 'Company profile saved',
      otherCompanies: 'Other companies',
      externalChat: 'Chat with other companies',
      externalChatDetail: 'Members can find, message, link and invite people outside, and the other way round.',
      switchOff: {
        question: 'Switch off chat with other companies?',
        effect: 'Chats with outsiders become read-only for your members. Contact links with outsiders end for good.',
        action: 'Switch off',
      },
      delete: 'Delete company',
      deleteDetail: 'To join another company instead',
      deleteEffect:
        '%{company} is erased, with its contact groups, invitations, log and all calendars, your own too: export them first. You keep your account, chats and own contacts, and then join or create another company. This cannot be undone.',
    },
    log: {
      empty: 'Nothing in the log yet',
      emptyDetail: 'What admins do, and everyone’s bulk exports, appear here.',
      acts: {
        companyEdited: '%{actor} edited the company profile',
        externalChatOn: '%{actor} switched on chat with other companies',
        externalChatOff: '%{actor} switched off chat with other companies',
        invited: { one: '%{actor} invited 1 person', other: '%{actor} invited %{count} people' },
        invitationRevoked: '%{actor} revoked an invitation',
        madeAdmin: '%{actor} made %{person} an admin',
        madeMember: '%{actor} removed the admin role from %{person}',
        deactivated: '%{actor} deactivated %{person}',
        reactivated: '%{actor} reactivated %{person}',
        accountDeleted: 'A member deleted their account',
        contactsExported: { one: '%{actor} exported 1 contact', other: '%{actor} exported %{count} contacts' },
        calendarExported: { one: '%{actor} exported 1 event', other: '%{actor} exported %{count} events' },
      },
    },
  },
  ko: {
    title: '회사 관리',
    summary: '구성원, 초대, 기록',
    sections: { members: '구성원', invitations: '초대', company: '회사', log: '기록' },
    members: {
      search: '구성원 검색',
      admin: '관리자',
      deactivated: '비활성',
      makeAdmin: {
        action: '관리자로 지정',
        question: '%{name} 님을 관리자로 지정할까요?',
        effect: '관리자는 다른 관리자를 포함한 구성원과 회사 캘린더, 연락처 그룹을 관리합니다.',
      },
      makeMember: {
        action: '관리자 해제',
        question: '%{name} 님의 관리자 권한을 해제할까요?',
        effect: '관리자만 다시 지정할 수 있습니다.',
      },
      deactivate: {
        action: '비활성화',
        question: '%{name} 님을 비활성화할까요?',
        effect: '모든 기기에서 바로 로그아웃됩니다. 메시지와 공유한 연락처는 남습니다.',
      },
      reactivate: {
        action: '다시 활성화',
        question: '%{name} 님을 다시 활성화할까요?',
        effect: '일반 구성원으로 다시 로그인할 수 있습니다.',
      },
    },
    revoke: { action: '초대 취소', question: '%{email}에 보낸 초대를 취소할까요?' },
    company: {
      profile: '회사 정보',
      saved: '회사 정보를 저장했습니다',
      otherCompanies: '다른 회사',
      externalChat: '다른 회사와 대화',
      externalChatDetail: '구성원과 외부인이 서로 찾고, 대화하고, 연동하고, 초대할 수 있습니다.',
      switchOff: {
        question: '다른 회사와의 대화를 끌까요?',
        effect: '외부인이 있는 대화방은 구성원에게 읽기 전용이 됩니다. 외부인과의 연락처 연동은 완전히 해제됩니다.',
        action: '끄기',
      },
      delete: '회사 삭제',
      deleteDetail: '다른 회사에 합류하려는 경우',
      deleteEffect:
        '%{company}의 연락처 그룹, 초대, 기록과 내 캘린더를 포함한 모든 캘린더가 지워집니다. 필요한 캘린더는 먼저 내보내세요. 내 계정, 대화, 내 연락처는 그대로 두고 다른 회사에 합류하거나 새로 만듭니다. 되돌릴 수 없습니다.',
    },
    log: {
      empty: '아직 기록이 없습니다',
      emptyDetail: '관리자의 작업과 구성원의 일괄 내보내기가 여기에 표시됩니다.',
      acts: {
        companyEdited: '%{actor} 님이 회사 정보를 수정했습니다',
        externalChatOn: '%{actor} 님이 다른 회사와의 대화를 켰습니다',
        externalChatOff: '%{actor} 님이 다른 회사와의 대화를 껐습니다',
        invited: '%{actor} 님이 %{count}명을 초대했습니다',
        invitationRevoked: '%{actor} 님이 초대를 취소했습니다',
        madeAdmin: '%{actor} 님이 %{person} 님을 관리자로 지정했습니다',
        madeMember: '%{actor} 님이 %{person} 님의 관리자 권한을 해제했습니다',
        deactivated: '%{actor} 님이 %{person} 님을 비활성화했습니다',
        reactivated: '%{actor} 님이 %{person} 님을 다시 활성화했습니다',
        accountDeleted: '구성원이 계정을 삭제했습니다',
        contactsExported: '%{actor} 님이 연락처 %{count}개를 내보냈습니다',
        calendarExported: '%{actor} 님이 일정 %{count}개를 내보냈습니다',
      },
    },
  },
});

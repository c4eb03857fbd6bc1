export const chat = {
  title: 'Messages',
  open: 'Chat',
  unread_one: '{{count}} unread message',
  unread_other: '{{count}} unread messages',
  you: 'You',
  ownPreview: 'You: {{text}}',
  attachmentPreviews: {
    round: 'Shared a round',
    formReport: 'Shared a form report',
  },
  placeholder: 'Write a message',
  noMessages: 'No messages yet',
  empty: {
    title: 'Nobody to message yet',
    message:
      'Link with a coach or add a friend by code. Nobody else can find or message you.',
  },
  attachments: {
    round: 'Round',
    formReport: 'Form report',
    unavailable: 'No longer shared',
    withdraw: 'Stop sharing',
    withdrawTitle: 'Stop sharing this?',
    withdrawMessage: '{{name}} will no longer be able to open it.',
  },
  share: {
    title: 'Share to…',
    message: 'Message (optional)',
    recipients: 'Send to',
    submit_zero: 'Choose who to send it to',
    submit_one: 'Send',
    submit_other: 'Send to {{count}} people',
    done: 'Shared.',
    coach: {
      title: 'Share to coach',
      emptyTitle: 'You have no coach yet',
      emptyMessage: 'Ask your coach for a code to link with them.',
    },
    friend: {
      title: 'Share to friends',
      emptyTitle: 'You have no friends on Nockline yet',
      emptyMessage: 'Ask a friend for a code to add them.',
    },
    friendHints: {
      round: 'They will see the scorecard and the arrows, but not your notes.',
      formReport: 'They will see this report and its video of you.',
    },
  },
};

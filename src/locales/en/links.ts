import { MAX_OPEN_ASSIGNMENT_COUNT } from '../../../core/protocol/academy';
import { LINK_LIMITS } from '../../../core/protocol/links';

export const links = {
  roles: { coach: 'Coach', student: 'Student', friend: 'Friend' },
  shotBy: 'Shot by {{name}}',
  ended: 'You are no longer linked.',
  search: {
    label: 'Search',
    placeholder: 'Name, bow or level',
    noResults: 'Nobody matches. Check the spelling, or type less.',
  },
  picker: {
    selectAll: 'Select all',
    selectNone: 'Select none',
  },
  codes: {
    coach: {
      title: 'Invite students',
      redeemed: '{{name}} is now your student.',
      emptyMessage:
        'Each student needs a code of their own. A code works once and lasts {{hours}} hours.',
      shareMessage:
        'Link with {{name}} as your coach on Nockline. Open Train, then Academy, and enter your code:\n{{codes}}',
    },
    friend: {
      title: 'Invite a friend',
      redeemed: '{{name}} is now your friend.',
      emptyMessage:
        'Give a code only to someone you know. It works once and lasts {{hours}} hours.',
      shareMessage:
        'Add {{name}} as a friend on Nockline. Open Friends from Home and enter your code:\n{{codes}}',
    },
    emptyTitle: 'No codes waiting',
    batchSize: 'How many codes',
    create_one: 'Make a code',
    create_other: 'Make {{count}} codes',
    expiry: 'Works once, until {{time}}',
    share: 'Share code {{code}}',
    shared: 'Shared, not used yet',
    shareAll: 'Share all codes',
    cancel: 'Cancel code {{code}}',
    cancelTitle: 'Cancel this code?',
    cancelMessage: '{{code}} will stop working.',
    cancelConfirm: 'Cancel code',
    keep: 'Keep it',
  },
  enter: {
    title: 'Enter a code',
    label: 'Code',
    hint: 'The 6 characters from your coach or friend. You will see who it is from before anything is shared.',
    submit: 'Continue',
    decline: 'Not now',
    visible: 'They will see',
    hidden: 'They will never see',
    coach: {
      title: 'New coach',
      question: 'wants to be your coach',
      visible: [
        'Your rounds, with their notes',
        'Your dashboard, goals and bow names',
        'Your form reports and videos',
        'Which of their drills you have done',
      ],
      hidden: ['Your journal', 'Your mental coaching chats'],
      footnote: 'You can chat with each other, and unlink at any time.',
      confirm: 'Link with coach',
      done: '{{name}} is now your coach.',
    },
    friend: {
      title: 'New friend',
      question: 'wants to be your friend',
      visible: [
        'Your name, bow type and level',
        'Only the rounds and reports that you send them',
      ],
      hidden: ['Your journal and round notes', 'Your mental coaching chats'],
      footnote:
        'Add only people you know. You can chat and duel, and remove or block them at any time.',
      confirm: 'Add friend',
      done: '{{name}} is now your friend.',
    },
  },
  remove: {
    coach: {
      label: 'Unlink',
      title: 'Unlink from {{name}}?',
      message:
        'They lose access to your rounds, reports and videos at once. Your chat closes and their open drills are removed.',
    },
    student: {
      label: 'Unlink',
      title: 'Unlink from {{name}}?',
      message:
        'You lose access to their rounds, reports and videos at once. Your chat closes and their open drills are removed.',
    },
    friend: {
      label: 'Remove friend',
      title: 'Remove {{name}}?',
      message:
        'Your chat closes, and neither of you can see what the other shared.',
    },
  },
  block: {
    label: 'Block',
    title: 'Block {{name}}?',
    message:
      'They can no longer message you, challenge you, see anything of yours or use your codes. They are not told that you blocked them.',
  },
  report: {
    label: 'Report',
    intro:
      'Tell the Nockline team about {{name}}. Your latest messages with them are included. They are not told.',
    safety:
      'If you feel unsafe, tell an adult you trust or your club’s welfare officer. In an emergency, call the police.',
    reason: 'What happened?',
    reasons: {
      bullying: 'Bullying',
      inappropriate: 'Inappropriate messages',
      spam: 'Spam',
      other: 'Something else',
    },
    details: 'Details (optional)',
    alsoBlock: 'Block them too',
    submit: 'Send report',
    done: 'Thank you. Your report has been sent.',
  },
  revoked: {
    title: 'Removed and blocked',
    blocked: 'Blocked',
    removed: 'No longer linked',
    unblock: 'Unblock',
    emptyTitle: 'Nobody here',
    emptyMessage:
      'Former coaches, students and friends appear here, so that you can still block or report them.',
  },
};

export const linksErrors = {
  link_code_unknown: 'We do not know that code. Check it and try again.',
  link_code_used: 'That code has already been used. Ask for a new one.',
  link_code_expired: 'That code has expired. Ask for a new one.',
  link_code_own: 'That is your own code. Give it to the other person to enter.',
  already_linked: 'You are already linked with the person who made that code.',
  peer_blocked:
    'You blocked the person who made that code. Unblock them in Messages first.',
  too_many_coaches: `You already have ${LINK_LIMITS.maxCoachCount} coaches. Unlink from one to add another.`,
  too_many_links: `One of you has reached the limit of ${LINK_LIMITS.maxLinkCount} students and friends.`,
  too_many_codes: `You can have ${LINK_LIMITS.maxOpenCodeCount} unused codes. Use or cancel some first.`,
  too_many_assignments: `A student can have ${MAX_OPEN_ASSIGNMENT_COUNT} of your drills to do. Remove some first.`,
  due_date_past: 'Choose today or a later date.',
};

import type { Attachment } from '../../../core/protocol/chat';
import type { LinkKind } from '../../../core/protocol/links';
import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { ChatScreen } from './ChatScreen';
import { MessagesScreen } from './MessagesScreen';
import { ShareAttachmentScreen } from './ShareAttachmentScreen';

export type ChatParamList = {
  Messages: undefined;
  Chat: { linkId: string };
  ShareAttachment: { attachment: Attachment; peerRole: LinkKind };
};

export const chatRoutes: RouteDefinitions<ChatParamList> = {
  Messages: { component: MessagesScreen },
  Chat: { component: ChatScreen, isFullScreen: true },
  ShareAttachment: { component: ShareAttachmentScreen, isFullScreen: true },
};

import {useEffect, useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {
  useListSupportMessagesQuery,
  useMarkSupportMessagesReadMutation,
  useSendSupportMessageMutation,
} from '../../src/api/generated/endpoints';
import {useStoredState} from '../../src/offline/useStoredState';
import {getCurrentInstant} from '../../src/utils/dates';
import {useReadReceipt} from '../messaging/useReadReceipt';

const NO_MESSAGES = [];

const excludeMessages = (messages, excludedMessages) =>
  messages.filter(message => !excludedMessages.some(({id}) => id === message.id));

/**
 * The conversation, newest first. A message stays on the device until the server lists it, and meanwhile has a
 * `deliveryState` of "sending", "failed" or "accepted". A retry repeats its id, so it cannot arrive twice.
 */
export const useChatMessages = () => {
  const messagesQuery = useListSupportMessagesQuery({}, {refetchOnMountOrArgChange: true});
  const serverMessages = messagesQuery.data?.items ?? NO_MESSAGES;
  const [localMessages, setLocalMessages] = useStoredState('supportOutbox', NO_MESSAGES);
  const [deliveryStatesById, setDeliveryStatesById] = useState({});
  const [sendSupportMessage] = useSendSupportMessageMutation();
  const [markMessagesRead] = useMarkSupportMessagesReadMutation();
  useReadReceipt(markMessagesRead, serverMessages.find(({isUnread}) => isUnread)?.createdAt);

  const unlistedMessages = excludeMessages(localMessages, serverMessages);
  const hasListedMessages = unlistedMessages.length < localMessages.length;
  useEffect(() => {
    if (hasListedMessages) {
      setLocalMessages(messages => excludeMessages(messages, serverMessages));
    }
  }, [hasListedMessages, serverMessages, setLocalMessages]);

  const deliverMessage = async ({id, text}) => {
    const setDeliveryState = deliveryState => setDeliveryStatesById(states => ({...states, [id]: deliveryState}));
    setDeliveryState('sending');
    const {error} = await sendSupportMessage({supportMessageCreate: {id, text}});
    setDeliveryState(error ? 'failed' : 'accepted');
  };

  const sendText = text => {
    const message = {id: generateUuid(), text, createdAt: getCurrentInstant()};
    setLocalMessages(messages => [message, ...messages]);
    deliverMessage(message);
  };

  return {
    messagesQuery,
    messages: [
      ...unlistedMessages.map(message => ({...message, deliveryState: deliveryStatesById[message.id] ?? 'failed'})),
      ...serverMessages,
    ],
    sendText,
    retryMessage: deliverMessage,
    discardMessage: message => setLocalMessages(messages => excludeMessages(messages, [message])),
  };
};

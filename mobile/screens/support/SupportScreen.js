import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import ChatComposer from './ChatComposer';
import ChatPlaceholder from './ChatPlaceholder';
import ChatTranscript from './ChatTranscript';
import SupportEmailSheet from './SupportEmailSheet';
import {useChatMessages} from './useChatMessages';
import {useSupportStatus} from './useSupportStatus';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import BrandMark from '../../components/BrandMark';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useStoredState} from '../../src/offline/useStoredState';

const ONLINE_DISPLAY = {label: 'Online now', color: 'success'};
const AWAY_DISPLAY = {label: 'Away', color: 'onSurfaceMuted'};

const SupportTitle = ({isAgentOnline}) => {
  const {label, color} = isAgentOnline ? ONLINE_DISPLAY : AWAY_DISPLAY;
  return (
    <Row gap="md">
      <BrandMark size={36} />
      <View style={styles.titleText}>
        <AppText role="heading" variant="titleMedium" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          Effleur support
        </AppText>
        {isAgentOnline !== undefined && (
          <Row gap="xs">
            <AppIcon name="circle" size={9} color={color} />
            <AppText variant="bodySmall" color={color} maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
          </Row>
        )}
      </View>
    </Row>
  );
};

const SupportScreen = () => {
  const {isAgentOnline, supportEmail} = useSupportStatus();
  const {messagesQuery, messages, sendText, retryMessage, discardMessage} = useChatMessages();
  // The composer and the email form edit the same text, so switching between them loses nothing.
  const [draftText, setDraftText] = useStoredState('supportDraft', '');
  const emailSheet = useDisclosure();
  const transcriptRef = useRef(null);

  const sendDraft = () => {
    sendText(draftText.trim());
    setDraftText('');
    transcriptRef.current?.scrollToOffset({offset: 0});
  };

  const moveMessageToEmail = message => {
    setDraftText(`${message.text}\n\n${draftText}`.trim());
    discardMessage(message);
    emailSheet.open();
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={<SupportTitle isAgentOnline={isAgentOnline} />}
          actions={<LinkButton label="Email us" onPress={emailSheet.open} />}
        />
      }
      footer={
        <>
          {isAgentOnline === false && (
            <Banner
              tone="info"
              icon="email-fast-outline"
              title="No one is online right now."
              text="Your message also goes to our team by email."
            />
          )}
          <ChatComposer text={draftText} onChangeText={setDraftText} onSend={sendDraft} />
        </>
      }
      offlineSubject="your conversation"
      isScrollable={false}>
      {messages.length > 0 ? (
        <ChatTranscript ref={transcriptRef} messages={messages} onRetry={retryMessage} onEmail={moveMessageToEmail} />
      ) : (
        <ChatPlaceholder messagesQuery={messagesQuery} onEmail={emailSheet.open} />
      )}
      {emailSheet.isOpen && (
        <SupportEmailSheet
          text={draftText}
          onChangeText={setDraftText}
          supportEmail={supportEmail}
          onClose={emailSheet.close}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  titleText: {flex: 1},
});

export default SupportScreen;

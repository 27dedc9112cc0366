import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {startFaultProxy} from './support/faultProxy';
import {fillField, pressButton} from './support/interactions';
import {renderApp} from './support/renderApp';
import {createTestAdapters} from './support/testAdapters';
import {listEmails, signUpOwner} from '../../test-support/records';

const SUPPORT_PATH = 'practice/support';
const QUESTION = 'Where are hours & time off?';

let proxy;

beforeEach(async () => {
  proxy = await startFaultProxy();
});

const renderSupport = async () => {
  const owner = await signUpOwner();
  const view = await renderApp({
    actor: owner,
    path: SUPPORT_PATH,
    adapters: createTestAdapters({serverUrl: proxy.url}),
  });
  await screen.findByText('No one is online right now.');
  return {owner, ...view};
};

const sendQuestion = async () => {
  await fillField('Message', QUESTION);
  await pressButton('Send');
};

const sendQuestionWithFault = async fault => {
  proxy.selectFault = () => fault;
  await sendQuestion();
  await screen.findByText('Not sent');
};

test('says that a message was also emailed when no agent is online', async () => {
  await renderSupport();

  await sendQuestion();

  expect(await screen.findByText(/Also emailed/)).toBeOnTheScreen();
});

test('stores one message when it is retried after a lost response', async () => {
  const {owner} = await renderSupport();
  await sendQuestionWithFault('loseResponse');
  // Reads keep failing, because a refetch would find the message and remove the button.
  proxy.selectFault = ({method}) => (method === 'GET' ? 503 : undefined);

  await pressButton('Retry');

  await screen.findByText(/^\d+:\d+ AM$/);
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  expect(await owner.listItems('/support/messages')).toHaveLength(1);
});

test('keeps a failed message across a restart', async () => {
  const {adapters, unmount} = await renderSupport();
  await sendQuestionWithFault(503);

  unmount();
  await renderApp({adapters, path: SUPPORT_PATH});

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('sends the fallback form to the support mailbox', async () => {
  await renderSupport();

  await pressButton('Email us');
  await fillField('What do you need help with?', 'My calendar is empty.');
  await pressButton('Send email');

  const expectedEmail = expect.objectContaining({text: expect.stringContaining('My calendar is empty.')});
  await waitFor(async () => expect(await listEmails('support@example.com')).toContainEqual(expectedEmail));
});

test('passes the text to the mail app when the server is unreachable', async () => {
  Linking.openURL.mockResolvedValue(true);
  await renderSupport();
  await sendQuestionWithFault('loseResponse');

  await pressButton('Send by email');
  await pressButton('Open in mail app');

  expect(Linking.openURL).toHaveBeenCalledWith(
    `mailto:support@example.com?subject=Support%20request%20from%20Willow%20Bodywork&body=${encodeURIComponent(QUESTION)}`,
  );
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';
import type { Chat } from '../../../chat/chat';
import { applyCompletion, findCompletionTarget } from '../../../chat/completion';
import type { ComposerIntent } from '../../../chat/composerIntent';
import { Banner } from '../../../components/Banner';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useActions, useServices } from '../../../hooks/useApp';
import { useDraft } from '../../../hooks/useComposer';
import { useIsConnected } from '../../../hooks/useHosts';
import { useLayout } from '../../../theme';
import { DockScrollView } from '../DockScrollView';
import { AnswerNotice } from './AnswerNotice';
import { ComposerField } from './ComposerField';
import { DraftAttachments } from './DraftAttachments';
import { SuggestionList } from './SuggestionList';
import { useDraftSubmission, type DraftSubmissionOptions } from './useDraftSubmission';
import { useSuggestions, type Suggestion } from './useSuggestions';

/** In a narrower pane the full placeholder would wrap. */
const FULL_HINT_MIN_WIDTH = 350;

export interface ComposerProps extends DraftSubmissionOptions {
  /** Shown above the field, except while it has suggestions. */
  children: ReactNode;
}

function getPlaceholder({ state }: Chat, intentKind: ComposerIntent['kind'], hint: string): string {
  if (intentKind === 'textAnswer') return 'Type your answer';
  if (intentKind === 'refusal') return 'Say what to do instead';
  if (state === 'working') return 'Queue a follow-up';
  return hint;
}

export function Composer({ children, ...options }: ComposerProps) {
  const { chat, transcript, chosenRequestSeq, onSent } = options;
  const { setDraftText, attachImages, interruptChat, sendText } = useActions();
  const { openSystemSettings } = useServices();
  const { showError } = useFeedback();
  const isScreenFocused = useIsFocused();
  const { paneWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const draft = useDraft(chat);
  const isConnected = useIsConnected(chat.hostId);
  const { intent, isAnswering, submitDraft, sendAsMessage } = useDraftSubmission(options, draft);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  /** `undefined` at the end of the text, where the caret stays when the app changes the text. */
  const [caretIndex, setCaretIndex] = useState<number>();
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);
  const [isAttaching, setIsAttaching] = useState(false);

  const target = findCompletionTarget(draft.text, caretIndex ?? draft.text.length);
  const suggestions = useSuggestions(chat, target);
  const verb = transcript.status === 'live' && transcript.events.length === 0 ? 'Ask' : 'Reply';
  const hint = paneWidth / fontScale < FULL_HINT_MIN_WIDTH ? verb : `${verb}, or / for commands`;
  const isEmpty = draft.text.trim() === '' && draft.attachments.length === 0;

  useEffect(() => {
    if (chosenRequestSeq !== undefined) inputRef.current?.focus();
  }, [chosenRequestSeq]);

  // Android would keep the keyboard open over the next screen.
  useEffect(() => {
    if (!isScreenFocused) inputRef.current?.blur();
  }, [isScreenFocused]);

  async function pickImages() {
    setIsAttaching(true);
    const result = await attachImages(chat).catch(showError);
    setIsAttaching(false);
    setIsPhotoAccessDenied(result === 'denied');
  }

  function acceptSuggestion({ word, isSentImmediately }: Suggestion) {
    if (!target) return;
    setCaretIndex(undefined);
    if (isSentImmediately && isConnected) {
      setDraftText(chat, '');
      sendText(chat, word).then(onSent, showError);
    } else {
      setDraftText(chat, applyCompletion(draft.text, target, word));
    }
  }

  function openPhotoSettings() {
    setIsPhotoAccessDenied(false);
    openSystemSettings().catch(showError);
  }

  return (
    <>
      {target && suggestions.length > 0 && (
        <SuggestionList kind={target.kind} suggestions={suggestions} onSelect={acceptSuggestion} />
      )}
      <DockScrollView isHidden={suggestions.length > 0}>
        {children}
        {isPhotoAccessDenied && (
          <Banner
            tone="attention"
            icon="images-outline"
            title="No access to your photos"
            message="To attach a photo or screenshot, allow Porthole to use your photos."
            action={{ label: 'Open Settings', onPress: openPhotoSettings }}
          />
        )}
        <DraftAttachments chat={chat} attachments={draft.attachments} />
      </DockScrollView>
      <ComposerField
        inputRef={inputRef}
        text={draft.text}
        placeholder={getPlaceholder(chat, intent.kind, hint)}
        action={isEmpty && chat.state === 'working' ? 'stop' : 'send'}
        canSend={isConnected && !isEmpty && !isAnswering}
        isAttaching={isAttaching}
        onChangeText={text => {
          setDraftText(chat, text);
          setIsPhotoAccessDenied(false);
        }}
        onCaretMove={index => setCaretIndex(index < draft.text.length ? index : undefined)}
        onAttach={pickImages}
        onSend={submitDraft}
        onStop={() => interruptChat(chat).catch(showError)}
      >
        {intent.kind !== 'message' && <AnswerNotice intent={intent} onDismiss={sendAsMessage} />}
      </ComposerField>
    </>
  );
}

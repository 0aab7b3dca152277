import { useState } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { useFeedback } from '../components/FeedbackProvider';
import { Sheet } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { findBannerLink } from '../connection/bannerLink';
import type { LoginBanner, LoginPrompt } from '../connection/userPrompts';
import { useActions, useServices } from '../hooks/useApp';
import { useLoginBanner, useLoginPrompt } from '../hooks/useHosts';

function LoginPromptForm({ prompt }: { prompt: LoginPrompt }) {
  const { answerLoginPrompt } = useActions();
  const [answers, setAnswers] = useState<Record<number, string>>({});

  function submitAnswers() {
    answerLoginPrompt(prompt.prompts.map((_prompt, index) => answers[index] ?? ''));
    // The server can follow with another prompt, which this form then shows.
    setAnswers({});
  }

  return (
    <>
      {prompt.instructions !== '' && (
        <AppText variant="callout" color="secondaryText" selectable>
          {prompt.instructions}
        </AppText>
      )}
      {prompt.prompts.map(({ text, isSecret }, index) => (
        <TextField
          key={index}
          label={text.trim().replace(/:$/, '')}
          secureTextEntry={isSecret}
          value={answers[index] ?? ''}
          onChangeText={answer => setAnswers({ ...answers, [index]: answer })}
        />
      ))}
      <ButtonRow>
        <Button label="Cancel" variant="muted" onPress={() => answerLoginPrompt(undefined)} />
        <Button label="Sign in" onPress={submitAnswers} />
      </ButtonRow>
    </>
  );
}

function LoginBannerContent({ banner }: { banner: LoginBanner }) {
  const { dismissLoginBanner } = useActions();
  const { openUrl } = useServices();
  const { showError } = useFeedback();
  const link = findBannerLink(banner.text);
  return (
    <>
      <AppText variant="code" selectable>
        {banner.text.trim()}
      </AppText>
      <ButtonRow>
        <Button label="Close" variant="muted" onPress={dismissLoginBanner} />
        {link && <Button label="Open link" onPress={() => openUrl(link).catch(showError)} />}
      </ButtonRow>
    </>
  );
}

/** What an SSH server asks or announces during sign-in, which can happen on any screen. */
export function LoginSheets() {
  const prompt = useLoginPrompt();
  const banner = useLoginBanner();
  const { answerLoginPrompt, dismissLoginBanner } = useActions();
  return (
    <>
      {banner && (
        <Sheet
          key={`banner:${banner.hostName}`}
          isOpen
          title={`Message from ${banner.hostName}`}
          onDismiss={dismissLoginBanner}
        >
          <LoginBannerContent banner={banner} />
        </Sheet>
      )}
      {prompt && (
        <Sheet
          // Answers typed for a prompt that timed out must not reach the next host.
          key={`prompt:${prompt.hostName}`}
          isOpen
          title={`Sign in to ${prompt.hostName}`}
          onDismiss={() => answerLoginPrompt(undefined)}
        >
          <LoginPromptForm prompt={prompt} />
        </Sheet>
      )}
    </>
  );
}

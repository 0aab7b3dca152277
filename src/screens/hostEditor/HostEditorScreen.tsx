import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BackButton } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { createHostFormValues, hostFormSchema } from '../../connection/hostForm';
import { useActions } from '../../hooks/useApp';
import { useHost } from '../../hooks/useHosts';
import type { RootScreenProps } from '../../navigation/routes';
import { AccountFields } from './AccountFields';
import { ConnectionTestSection } from './ConnectionTestSection';
import { DeleteHostButton } from './DeleteHostButton';
import { HostStatusBanner } from './HostStatusBanner';
import { NotificationsSection } from './NotificationsSection';
import { SignInFields } from './SignInFields';
import { useEditorExit } from './useEditorExit';
import { useHostFormAction } from './useHostFormAction';

export function HostEditorScreen({ route }: RootScreenProps<'HostEditor'>) {
  const { hostId, pairing } = route.params ?? {};
  const host = useHost(hostId);
  const { saveHost } = useActions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useForm({
    resolver: zodResolver(hostFormSchema),
    defaultValues: createHostFormValues(host ?? pairing),
  });
  const closeEditor = useEditorExit(form.formState.isDirty);

  const { runAction: saveForm, isRunning: isSaving } = useHostFormAction(form, async values => {
    const { notificationsEnabled } = host ?? values;
    await saveHost({ ...values, notificationsEnabled }, hostId);
    closeEditor();
  });

  return (
    <FormProvider {...form}>
      <ScrollScreen
        title={hostId ? 'Edit host' : 'Add host'}
        leading={<BackButton />}
        footer={<Button label="Save" isLoading={isSaving} onPress={saveForm} />}
        scrollRef={scrollRef}
      >
        {host && <HostStatusBanner hostId={host.id} />}
        {pairing && (
          <Banner
            icon="qr-code-outline"
            title="Filled in from a pairing code"
            message="Nothing is saved yet. Check that this is your computer, then add your password or key."
          />
        )}
        <AccountFields />
        <SignInFields host={host} />
        <NotificationsSection host={host} />
        <ConnectionTestSection
          hostId={hostId}
          onReportLayout={() => scrollRef.current?.scrollToEnd()}
        />
        {host && <DeleteHostButton host={host} onDeleted={closeEditor} />}
      </ScrollScreen>
    </FormProvider>
  );
}

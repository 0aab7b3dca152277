import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { useAttachmentUri } from '../../../hooks/useComposer';
import { MessageImage } from './MessageImage';
import { useTimelineContext } from './timelineContext';

/** An uploaded image, which is downloaded when this device has no copy. */
export function RemoteImage({ remotePath, label }: { remotePath: string; label: string }) {
  const { hostId } = useTimelineContext().reference;
  const { data: uri, isLoading, retry } = useAttachmentUri(hostId, remotePath);
  if (uri !== undefined) return <MessageImage label={label} uri={uri} />;
  return (
    <MessageImage
      label={`${label}, ${isLoading ? 'loading' : 'load again'}`}
      uri={uri}
      onPress={retry}
    >
      {isLoading ? <Spinner size={18} /> : <Icon name="refresh" size={18} />}
    </MessageImage>
  );
}

import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import type { FileContent } from '../../ports/device';
import type { Api } from '../../sync/api';
import { useAccount, useServices } from '../../sync/context';
import { Button, type ButtonProps } from '../../ui/button';
import { useAction } from '../../ui/use-write';

interface Props extends Omit<ButtonProps, 'onPress'> {
  fetchFile: (api: Api) => Promise<FileContent>;
}

export function ExportButton({ fetchFile, ...button }: Props): ReactNode {
  const { api } = useAccount();
  const { files } = useServices();
  const action = useAction(async () => files.handOver(await fetchFile(api)));
  return <Button icon={Download} {...button} {...action} />;
}

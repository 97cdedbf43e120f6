import { useEffect, useState, type ReactElement } from 'react';
import { LoadingIndicator } from '../../components/feedback/LoadingIndicator';
import type { StoredWidgetConfig, WidgetConfigStore } from '../../stores/createWidgetConfigStore';
import { WidgetConfigForm, type WidgetConfigFormProps } from './WidgetConfigForm';

interface WidgetConfigScreenProps extends Omit<WidgetConfigFormProps, 'storedConfig'> {
  readConfig: WidgetConfigStore['readConfig'];
}

export function WidgetConfigScreen({
  readConfig,
  ...formProps
}: WidgetConfigScreenProps): ReactElement {
  const { widgetId } = formProps;
  const [storedConfig, setStoredConfig] = useState<StoredWidgetConfig | null>(null);

  useEffect(() => void readConfig(widgetId).then(setStoredConfig), [readConfig, widgetId]);

  if (storedConfig === null) return <LoadingIndicator />;
  return <WidgetConfigForm storedConfig={storedConfig} {...formProps} />;
}

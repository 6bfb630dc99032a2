import { useIsFocused, useNavigation } from 'expo-router';
import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Enter } from '@/platform/motion';
import { namePage } from '@/platform/page';
import { useOnline } from '@/store';
import { IconButton } from './Button';
import { Content } from './Card';
import { goBack } from './goBack';
import { Icon } from './Icon';
import { useColumnStyle } from './layout';
import { RecordPane } from './recordPane';
import { usePullToRefresh } from './usePullToRefresh';
import { Text } from './Text';

function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="status" className="mb-2 flex-row items-center justify-center gap-2 bg-waiting-tint px-4 py-2">
      <Icon name="cloud-offline-outline" size={18} tone="waiting" />
      <Text variant="detail" tone="waiting" className="shrink">
        {t('offlineBanner')}
      </Text>
    </View>
  );
}

const TALLEST_LINE = 48;

// A title that takes two lines is set smaller, so that a long German word is not cut in two.
function Title({ children: title }) {
  const [tooLong, setTooLong] = useState(null);
  const tried = `${useWindowDimensions().width} ${title}`;
  const measure = ({ nativeEvent: { layout } }) => layout.height > TALLEST_LINE && setTooLong(tried);
  return (
    <Content key={tried} variant={tooLong === tried ? 'longTitle' : 'title'} numberOfLines={2} onLayout={measure}>
      {title}
    </Content>
  );
}

function Header({ title, subtitle, back, actions, column, onClose }) {
  const { t } = useTranslation();
  const leave = typeof back === 'function' ? back : () => goBack(back);
  return (
    <View className={`min-h-16 flex-row items-center gap-1 py-2 pr-4 ${back ? 'pl-1' : 'pl-4'}`} style={column}>
      {back ? <IconButton icon="chevron-back" label={t('back')} onPress={leave} /> : null}
      <View className="flex-1">
        <Title>{title}</Title>
        <Content variant="detail" numberOfLines={1}>
          {subtitle}
        </Content>
      </View>
      {actions}
      {onClose ? <IconButton icon="close" label={t('close')} onPress={onClose} /> : null}
    </View>
  );
}

// Its parts may all decide to draw nothing, and then the bar goes too.
function Footer({ column, children }) {
  const [isEmpty, setEmpty] = useState(false);
  return (
    <View className={isEmpty ? 'border-line' : 'border-t border-line py-3'}>
      <View
        onLayout={({ nativeEvent: { layout } }) => layout.width && setEmpty(layout.height === 0)}
        className="gap-2 px-4"
        style={column}
      >
        {children}
      </View>
    </View>
  );
}

function Page({ title, subtitle, back, actions, footer, scroll = true, fullWidth, spread, onRefresh, children }) {
  const column = useColumnStyle(spread);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = useNavigation().getState()?.type === 'tab';
  const [isFocused, pane] = [useIsFocused(), use(RecordPane)];
  const refreshControl = usePullToRefresh(onRefresh);
  useEffect(() => void (isFocused && !pane && namePage(title)), [isFocused, pane, title]);
  const edges = { paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return (
    <View className={`flex-1 bg-page ${isTab && !isFocused ? 'web:invisible' : ''}`} style={edges}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {title || actions || back ? (
          <Header {...{ title, subtitle, actions, column }} back={!pane && (back ?? !isTab)} onClose={pane?.close} />
        ) : null}
        <OfflineBanner />
        <Enter className="flex-1">
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerClassName="grow"
              dataSet={spread ? { spread } : undefined}
            >
              <View className="grow gap-3 px-4 pb-6 pt-1" style={column}>
                {children}
              </View>
            </ScrollView>
          ) : (
            <View className="flex-1" style={fullWidth ? undefined : column}>
              {children}
            </View>
          )}
        </Enter>
        {footer ? <Footer column={column}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

// `aside` stands at the right of the page, from top to bottom.
export function Screen({ aside, ...page }) {
  return (
    <View className="flex-1 flex-row">
      <Page {...page} />
      {aside ? (
        <View role="complementary" className="w-[38%] max-w-[640px] border-l border-line">
          {aside}
        </View>
      ) : null}
    </View>
  );
}

import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CenteredScreen, Form, goBack, Notice, SubmitButton, TextField } from '@/components';
import { serverUrl } from '@/platform/serverAddress';
import { useSession } from '@/store/session';
import { nameOfServer, serverUrlIn } from '@/features/auth/serverNames';
import { moveTo, settingsAt, signOut } from './queries';
import { useStartPath } from './useStartPath';

// A link only fills the address in. It takes her own tap to go there.
export function ChooseServer({ suggested }) {
  const { t } = useTranslation('server');
  const [isSignedIn, current] = [useSession(({ me }) => Boolean(me)), serverUrl()];
  const [startPath, [isDone, setDone]] = [useStartPath(), useState(false)];
  // In an effect, so that the path is that of the new server and session.
  useEffect(() => void (isDone && router.dismissTo(startPath)), [isDone, startPath]);

  function validate({ address }) {
    const url = serverUrlIn(address);
    if (!url) return { address: t('notAnAddress') };
    return { address: url.startsWith('http:') && !__DEV__ && t('needsHttps') };
  }
  async function connect(_, { values }) {
    const url = serverUrlIn(values.address);
    if (url !== current) {
      const settings = await settingsAt(url);
      if (!settings) throw { isApiError: true, fields: { address: t('noAnswer', { name: nameOfServer(url) }) } };
      if (isSignedIn) await signOut();
      await moveTo(url, settings);
    }
    setDone(true);
  }
  return (
    <CenteredScreen title={t('title')} message={t(suggested ? 'checkIt' : 'message')}>
      <Form
        key={suggested}
        initialValues={{ address: nameOfServer(suggested ?? current) }}
        validate={validate}
        onSubmit={connect}
      >
        {({ values }) => (
          <>
            <TextField name="address" kind="url" icon="server-outline" label={t('address')} />
            {isSignedIn && serverUrlIn(values.address) !== current ? (
              <Notice tone="waiting" message={t('signsOut', { name: nameOfServer(current) })} />
            ) : null}
            <SubmitButton writes={false} title={t('connect')} />
          </>
        )}
      </Form>
      {current ? <Button variant="link" title={t('cancel')} onPress={() => goBack(startPath)} /> : null}
    </CenteredScreen>
  );
}

import { SIGN_IN_WORDING } from '@vitrine/domain';
import { cloudDoneOutline, logoGoogle } from 'ionicons/icons';
import { useState } from 'react';
import antiqueUrl from '../../../../assets/sign-in/antique.jpg';
import ballerinaUrl from '../../../../assets/sign-in/ballerina.jpg';
import kokeshiUrl from '../../../../assets/sign-in/kokeshi.jpg';
import picnicUrl from '../../../../assets/sign-in/picnic.jpg';
import princessUrl from '../../../../assets/sign-in/princess.jpg';
import winterUrl from '../../../../assets/sign-in/winter.jpg';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Shelf } from '../../components/Shelf';
import styles from './SignInPage.module.css';

const SHELVES = {
  upper: [kokeshiUrl, winterUrl, ballerinaUrl],
  lower: [antiqueUrl, princessUrl, picnicUrl],
};

export function SignInPage({ signIn }: { signIn: () => Promise<boolean> }) {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function startSignIn() {
    setStatus('pending');
    if (!(await signIn())) setStatus('failed');
  }

  return (
    <main className={styles.page}>
      <title>Sign in · Vitrine</title>
      <div className={styles.wall}>
        {Object.entries(SHELVES).map(([position, imageUrls]) => (
          <div key={position} className={styles[position]}>
            <div className={styles.domes}>
              {imageUrls.map((url) => (
                <img key={url} src={url} alt="" />
              ))}
            </div>
            <Shelf />
          </div>
        ))}
      </div>
      <div className={styles.welcome}>
        <h1>Vitrine</h1>
        <p className={styles.tagline}>{SIGN_IN_WORDING.tagline}</p>
        {status === 'failed' && <Banner tone="danger">{SIGN_IN_WORDING.failureMessage}</Banner>}
        <Button
          size="large"
          icon={logoGoogle}
          isLoading={status === 'pending'}
          onClick={startSignIn}
        >
          {SIGN_IN_WORDING.buttonLabel}
        </Button>
        <p className={styles.note}>
          <Icon icon={cloudDoneOutline} />
          {SIGN_IN_WORDING.syncNote}
        </p>
      </div>
    </main>
  );
}

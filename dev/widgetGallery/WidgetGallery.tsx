import { mapValues } from 'es-toolkit';
import { startTransition, useEffect, useState } from 'react';

import { getGlanceStyle } from './glanceStyle';
import { loadGalleryData, type GalleryState } from './loadGalleryData';
import { NodeView } from './NodeView';
import { getSwiftUiStyle } from './swiftUiStyle';
import { listUrls } from './viewTree';
import { createRenderRequest, listWidgetVariants, type WidgetVariant } from './widgetHost';
import { createAppUrl } from '../../src/domain/appUrl';
import type { Services } from '../../src/services/services';
import { ANDROID_SIZES } from '../../src/widgetLayouts/widgetCatalog';
import { renderLayout } from '../fakes/widgetRuntime';

const IOS_VARIANTS = listWidgetVariants('ios');
const SECTIONS = [
  { title: 'iOS home screen', variants: IOS_VARIANTS.filter(({ family }) => family.startsWith('system')) },
  { title: 'iOS lock screen', variants: IOS_VARIANTS.filter(({ family }) => family.startsWith('accessory')) },
  { title: 'Android home screen, at the minimum sizes', variants: listWidgetVariants('android') },
];

export function WidgetGallery({ services }: { services: Services }) {
  const [states, setStates] = useState<GalleryState[]>([]);
  const [imageUrls, setImageUrls] = useState<Record<string, string>>({});
  const [stateIndex, setStateIndex] = useState(0);
  const colorScheme = services.system.getColorScheme();

  useEffect(() => {
    void loadGalleryData(services).then((data) => {
      setImageUrls(mapValues(data.images, (bytes) => URL.createObjectURL(new Blob([bytes.slice()]))));
      // In a transition React waits for the stylesheet, which the measurement of text needs.
      startTransition(() => setStates(data.states));
    });
  }, [services]);

  function renderVariant(variant: WidgetVariant, { snapshot, timestamp, label }: GalleryState) {
    const { definition, platform, family } = variant;
    const node = renderLayout(createRenderRequest(variant, snapshot, timestamp, colorScheme));
    const name = `${platform} ${definition.name} ${family}`;
    const path = listUrls(node)[0]?.replace(createAppUrl('/'), '/');
    const size =
      platform === 'android' && definition.androidFamily && ANDROID_SIZES[definition.androidFamily];
    return (
      <a
        key={`${name} ${label}`}
        aria-label={name}
        href={path}
        className={`widget ${family}`}
        style={size ? { width: size.minWidth, height: size.minHeight } : undefined}
      >
        <NodeView
          node={node}
          getStyle={platform === 'ios' ? getSwiftUiStyle : getGlanceStyle}
          imageUrls={imageUrls}
        />
      </a>
    );
  }

  const state = states[stateIndex];
  if (!state) return null;
  return (
    <main className={`widget-gallery ${colorScheme}`}>
      <link rel="stylesheet" href="/widgetGallery.css" precedence="default" />
      <h1>Widget gallery</h1>
      <p>
        An approximation. These are the view trees of the real layouts, drawn with CSS. A phone draws them
        with SwiftUI or Glance, in the system font.
      </p>
      <nav>
        {states.map(({ label }, index) => (
          <button key={label} aria-pressed={index === stateIndex} onClick={() => setStateIndex(index)}>
            {label}
          </button>
        ))}
      </nav>
      {SECTIONS.map(({ title, variants }) => (
        <section key={title}>
          <h2>{title}</h2>
          <div className="widget-grid">{variants.map((variant) => renderVariant(variant, state))}</div>
        </section>
      ))}
    </main>
  );
}

import { browser } from './browser';

/**
 * Fits the page to the part that the on-screen keyboard leaves. Safari lays the keyboard over the page,
 * where KeyboardAvoidingView does nothing. Sheets follow, since a transformed body holds what is fixed.
 */
function fitPage({ height, scale, pageTop }: VisualViewport): void {
  // Zooming in shrinks the viewport too, and the user then pans over the whole page.
  const covered = Math.abs(scale - 1) < 0.01 && height < document.documentElement.clientHeight - 1;
  document.body.style.height = covered ? `${height}px` : '';
  document.body.style.transform = covered ? `translateY(${pageTop}px)` : '';
}

export function keepClearOfKeyboard(): void {
  const viewport = browser && window.visualViewport;
  if (!viewport) return;
  viewport.addEventListener('resize', () => {
    fitPage(viewport);
    document.querySelector('input:focus, textarea:focus')?.scrollIntoView({ block: 'nearest' });
  });
  for (const scroller of [viewport, window]) scroller.addEventListener('scroll', () => fitPage(viewport));
}

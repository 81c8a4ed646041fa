const fontUrls = import.meta.glob<string>('../../src/assets/fonts/*.otf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each bundled font under its file name, as Android and iOS do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(fontUrls).map(([path, url]) => {
      const family = path.replace(/^.*\/|\.otf$/g, '');
      // The weight range stops the browser from emboldening a bold file again.
      const face = new FontFace(family, `url(${url})`, { weight: '100 900' });
      document.fonts.add(face);
      return face.load();
    }),
  );
}

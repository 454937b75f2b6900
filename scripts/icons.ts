// Renders assets/icon.svg into the launcher icons of both platforms.
import sharp from 'sharp';

/** Android shows the middle 72 of an adaptive icon's 108 units; the other icons show the same. */
const VISIBLE = 72 / 108;
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

async function render(file: string, size: number, shown: number): Promise<void> {
  const whole = Math.round(size / shown);
  const margin = Math.floor((whole - size) / 2);
  await sharp('assets/icon.svg', { density: 1200 })
    .resize(whole)
    .extract({ left: margin, top: margin, width: size, height: size })
    .removeAlpha()
    .png()
    .toFile(file);
}

await render('ios/CityEvents/Images.xcassets/AppIcon.appiconset/icon.png', 1024, VISIBLE);
for (const [density, scale] of Object.entries(densities)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await render(`${folder}/ic_launcher.png`, 48 * scale, VISIBLE);
  await render(`${folder}/ic_launcher_foreground.png`, 108 * scale, 1);
}

import {Glow} from '../../src/components/Glow';
import {Label} from '../../src/components/Label';
import {PaletteScope} from '../../src/components/PaletteScope';
import {useSystemPalette} from '../../src/components/useSystemPalette';
import {Controls} from './Controls';
import {useDevices} from './useDevices';
import {WatchCase} from './WatchCase';

/** The development page: both devices, each in a frame with its own storage. */
export function Studio() {
  const phoneLaunch = useDevices(state => state.phone);
  return (
    <PaletteScope palette={useSystemPalette()}>
      <Glow
        hue="me"
        at={{cx: 12, cy: 10, rx: 45, ry: 50}}
        opacity={0.25}
        className="absolute inset-0"
      />
      <Glow
        hue="oppGlow"
        at={{cx: 90, cy: 100, rx: 45, ry: 55}}
        opacity={0.22}
        className="absolute inset-0"
      />
      <main className="relative flex flex-1 flex-wrap items-center justify-center gap-x-14 gap-y-6 overflow-y-auto p-3">
        <section
          aria-label="The watch"
          className="flex w-[300px] flex-col items-center gap-2">
          <div className="flex items-center gap-3">
            <img src="icons/favicon.svg" alt="" className="size-11" />
            <Label headingLevel={1} size="title" weight="bold">
              Tapside
            </Label>
          </div>
          <Label tone="quiet" className="text-center">
            Tap the side that won the rally.
          </Label>
          <WatchCase />
          <Label size="small" tone="quiet" className="text-center">
            Scroll with the wheel. Drag right to go back. Hold a score for the
            menu.
          </Label>
        </section>
        <iframe
          key={phoneLaunch}
          title="Phone"
          src="phone.html"
          className="h-[clamp(600px,100vh_-_40px,830px)] w-[402px] max-w-full rounded-[44px] border-[6px] border-[#4A4D55] shadow-2xl"
        />
        <section aria-label="Test conditions" className="w-[330px] max-w-full">
          <Controls />
        </section>
      </main>
    </PaletteScope>
  );
}

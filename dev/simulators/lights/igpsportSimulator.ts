import {
  REQUEST_ADDRESS,
  RESPONSE_ADDRESS,
} from '../../../src/devices/lights/igpsport/channel';
import {
  createFrameReader,
  encodeDataFrame,
  encodeHeader,
  type Frame,
  FRAME_TYPE,
  LIGHT_SERVICE_ID,
  OPERATION,
  splitFrame,
} from '../../../src/devices/lights/igpsport/frames';
import {
  FEATURE_ID,
  MODE_ID,
  PATTERN_ID,
  STATUS_BATTERY_SUBSERVICE_ID,
  STATUS_SERVICE_ID,
  SUBSERVICE,
} from '../../../src/devices/lights/igpsport/messages';
import type {
  DecodedMessage,
  Message,
} from '../../../src/devices/lights/igpsport/protobuf';
import type {PeripheralLink, SimulatedPeripheral} from '../../fakes/peripheral';

const CHANNEL = 2;
const FEATURE_TIMEOUTS_S: Record<number, number> = {4: 60, 13: 30};
/** Invented, like the 240 minutes of a full battery at full brightness. */
const MINUTES_PER_PERCENT = 2.4;

function createFactoryState() {
  return {
    isBeamOn: true,
    modeId: MODE_ID.custom as number,
    modes: new Map([2, 1, 4, 5, 64].map(modeId => [modeId, true])),
    features: new Map(
      [5, 3, 9, 4, 13, 15].map(featureId => [featureId, featureId !== 5]),
    ),
    patternId: PATTERN_ID.steady as number,
    steadyPct: 17,
    flashPct: 20,
    cycleS: 4,
    dutyCyclePct: 25,
    batteryPercent: 87,
    /** The next requests that get no response. */
    ignoredRequestCount: 0,
  };
}

type IgpsportState = ReturnType<typeof createFactoryState>;

export interface IgpsportSimulator extends SimulatedPeripheral {
  state: IgpsportState;
  /** Selects a mode with the light's own button. */
  pressButton(modeId: number): void;
  /** Lets a minute pass without movement. */
  standStill(): void;
}

function createReadResponse(
  state: IgpsportState,
  subserviceId: number,
): Message {
  switch (subserviceId) {
    case SUBSERVICE.modes:
      return {
        6: [...state.modes].map(([modeId, isEnabled]) => ({
          1: modeId,
          2: Number(modeId === MODE_ID.custom),
          3: Number(isEnabled),
        })),
      };
    case SUBSERVICE.mode:
      return {13: {1: state.modeId}};
    case SUBSERVICE.customMode: {
      const steady = {2: {1: CHANNEL, 2: state.steadyPct}};
      const flash = {
        1: PATTERN_ID.flash,
        2: {1: CHANNEL, 2: state.flashPct},
        3: {1: state.cycleS},
        4: {1: state.dutyCyclePct},
      };
      return {8: {1: MODE_ID.custom, 2: state.patternId, 3: [steady, flash]}};
    }
    case SUBSERVICE.features:
      return {
        9: [...state.features].map(([featureId, isEnabled]) => {
          const timeoutS = FEATURE_TIMEOUTS_S[featureId];
          return {
            1: featureId,
            2: Number(isEnabled),
            3: timeoutS && {1: timeoutS},
          };
        }),
      };
    case SUBSERVICE.runTime:
      return {14: {1: Math.round(state.batteryPercent * MINUTES_PER_PERCENT)}};
    default:
      return {15: {13: state.batteryPercent}};
  }
}

function editCustomMode(state: IgpsportState, edit: DecodedMessage): void {
  const patternId = edit.getNumber(2);
  if (edit.hasMessage(3)) {
    state[patternId === PATTERN_ID.flash ? 'flashPct' : 'steadyPct'] = edit
      .getMessage(3)
      .getNumber(2);
  } else if (edit.hasMessage(4)) {
    state.cycleS = edit.getMessage(4).getNumber(1);
  } else if (edit.hasMessage(5)) {
    state.dutyCyclePct = edit.getMessage(5).getNumber(1);
  } else {
    state.patternId = patternId;
  }
}

function applyWrite(state: IgpsportState, {subserviceId, body}: Frame): void {
  if (subserviceId === SUBSERVICE.mode) {
    const modeId = body.getMessage(13).getNumber(1);
    if (modeId === MODE_ID.off) {
      state.isBeamOn = false;
    } else if (state.modes.get(modeId)) {
      state.modeId = modeId;
      // Ambient-light control keeps a dark beam dark, as it does in daylight.
      state.isBeamOn ||= !state.features.get(FEATURE_ID.ambientControl);
    }
  } else if (subserviceId === SUBSERVICE.customMode) {
    editCustomMode(state, body.getMessage(12));
  } else {
    const [flags, flag] =
      subserviceId === SUBSERVICE.features
        ? [state.features, body.getMessage(10)]
        : [state.modes, body.getMessage(11)];
    flags.set(flag.getNumber(1), flag.getNumber(2) === 1);
  }
}

/** An iGPSPORT VS1200S with its factory settings. */
export function createIgpsportSimulator(
  bleId = 'vs1200s-1',
): IgpsportSimulator {
  const state = createFactoryState();
  let link: PeripheralLink | null = null;

  function sendFrame(frame: number[]): void {
    splitFrame(frame).forEach(chunk => link?.notify(RESPONSE_ADDRESS, chunk));
  }

  function sendHeader(
    type: number,
    serviceId: number,
    subserviceId: number,
    value: number,
  ): void {
    sendFrame(
      encodeHeader(
        {type, serviceId, subserviceId, operation: OPERATION.write},
        [value],
      ),
    );
  }

  function reportMode(): void {
    sendHeader(
      FRAME_TYPE.state,
      LIGHT_SERVICE_ID,
      SUBSERVICE.mode,
      state.modeId,
    );
  }

  function handleRequest(request: Frame): void {
    const {operation, subserviceId} = request;
    if (state.ignoredRequestCount > 0) {
      state.ignoredRequestCount--;
      return;
    }
    sendHeader(
      FRAME_TYPE.state,
      STATUS_SERVICE_ID,
      STATUS_BATTERY_SUBSERVICE_ID,
      state.batteryPercent,
    );
    sendHeader(FRAME_TYPE.state, STATUS_SERVICE_ID, SUBSERVICE.mode, 3);
    if (operation === OPERATION.read) {
      sendFrame(
        encodeDataFrame({
          operation,
          subserviceId,
          body: createReadResponse(state, subserviceId),
        }),
      );
      return;
    }
    applyWrite(state, request);
    if (subserviceId === SUBSERVICE.mode) {
      reportMode();
    }
    sendHeader(FRAME_TYPE.acknowledgement, LIGHT_SERVICE_ID, subserviceId, 0);
  }

  return {
    state,
    advertisement: {
      bleId,
      name: 'VS1200S',
      rssi: -52,
      serviceUuids: [
        'a238c112-8136-52a9-364b-d61ac015024e',
        REQUEST_ADDRESS.serviceUuid,
      ],
      manufacturerData: null,
    },
    characteristics: [REQUEST_ADDRESS, RESPONSE_ADDRESS],
    acceptConnection(newLink) {
      link = newLink;
      const readChunk = createFrameReader(handleRequest);
      return {onWrite: (_, chunk) => readChunk(chunk)};
    },
    pressButton(modeId) {
      Object.assign(state, {modeId, isBeamOn: true});
      reportMode();
    },
    standStill() {
      if (state.features.get(FEATURE_ID.sleep)) {
        state.isBeamOn = false;
        link?.disconnect();
      }
    },
  };
}

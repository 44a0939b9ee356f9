/** Complete frames of the VS1200S protocol; THIRD_PARTY_NOTICES.md names their source. */
export const VECTORS = {
  getMode: '016a02ff02ffff00065c01ffffffffffffffff72086a10021802',
  setMode12: '016a02ff01ffff000a9c01ffffffffffffffff11086a100118026a02080c',
  setMode1: '016a02ff01ffff000a6101ffffffffffffffff45086a100118026a020801',
  off: '016a02ff01ffff0008c901ffffffffffffffff1a086a100118026a00',
  acknowledgement: '026a02ff01ffff00ffffffffffffffffffffffd3',
  mode4: '016a02ff02ffff000a1901ffffffffffffffff07086a100218026a020804',
  listModes: '016a01ff02ffff0006be01ffffffffffffffff65086a10021801',
  modes:
    '016a01ff02ffff00260e01ffffffffffffffff30086a100218013204080218013204080118013204080418013204080518013206084010011801',
  enableMode4:
    '016a07ff01ffff000ca101ffffffffffffffff61086a100118075a0408041001',
  getCustomMode: '016a03ff02ffff000a2b01ffffffffffffffff79086a100218033a020840',
  customMode:
    '016a03ff02ffff0024f301ffffffffffffffff89086a10021803421c08401a061204080210111a1008011204080210141a02080422020819',
  steady40:
    '016a03ff01ffff00102401ffffffffffffffff36086a10011803620808401a0408021028',
  selectFlash:
    '016a03ff01ffff000cb601ffffffffffffffffc9086a10011803620408401001',
  cycle2:
    '016a03ff01ffff00109501ffffffffffffffff7e086a1001180362080840100122020802',
  dutyCycle30:
    '016a03ff01ffff0010b701ffffffffffffffff63086a100118036208084010012a02081e',
  getFeatures: '016a04ff02ffff00068101ffffffffffffffff5c086a10021804',
  features:
    '016a04ff02ffff00306c01ffffffffffffffffbe086a100218044a0208054a04080310014a04080910014a08080410011a02083c4a08080d10011a02081e4a04080f1001',
  disableFeature3:
    '016a04ff01ffff000a1501ffffffffffffffff49086a1001180452020803',
  getBattery: '016a06ff02ffff00063d01ffffffffffffffffb1086a10021806',
  battery87: '016a06ff02ffff000a5d01ffffffffffffffff81086a100218067a026857',
  runTime200: '016a05ff02ffff000bee01ffffffffffffffffe8086a10021805720308c801',
  stateMode2: '036a02ff01ffff02ffffffffffffffffffffffda',
  stateRunTime240: '036a05ff01fffffffffffff0000000ffffffff38',
  stateAmbientOff: '036a05ff01ffffffffffffffffffffffffffff5b',
  stateBattery97: '036b07ff01ffff61ffffffffffffffffffffff55',
  stateIgnored: '036b02ff01ffff03ffffffffffffffffffffffd0',
};

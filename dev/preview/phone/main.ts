import {createFakeNetwork} from '../../fakes/network';
import {installNetworkGate} from './networkGate';
import './phone.css';

const network = createFakeNetwork();
installNetworkGate(network);
// socket.io-client captures the WebSocket constructor when its module is evaluated.
void import('./startApp').then(({startApp}) => startApp(network));

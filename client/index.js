import './boot/start';

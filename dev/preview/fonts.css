@font-face {
  font-family: 'PlayfairDisplay-ExtraBold';
  src: url('../../assets/fonts/PlayfairDisplay-ExtraBold.ttf');
}

@font-face {
  font-family: 'EBGaramond-Bold';
  src: url('../../assets/fonts/EBGaramond-Bold.ttf');
}

@font-face {
  font-family: 'EBGaramond-Medium';
  src: url('../../assets/fonts/EBGaramond-Medium.ttf');
}

@font-face {
  font-family: 'Roboto-Regular';
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: 'Roboto-Bold';
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

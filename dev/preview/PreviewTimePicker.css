.time-picker {
  align-self: center;
  box-sizing: border-box;
  max-width: 100%;
  margin: 12px 0;
  padding: 16px 24px;
  border: 0;
  border-radius: 18px;
  background: light-dark(#eef0f6, #222634);
  color: light-dark(#14161d, #f4f6fb);
  font: 28px 'Inter-SemiBold';
}

export const units = {
  kilobytes: "%{value} KB",
  megabytes: "%{value} MB",
  gigabytes: "%{value} GB",
  terabytes: "%{value} TB",
  percent: "%{value}%",
  ratio: "%{value}:1",
  frameSize: "%{width}×%{height}",
  secondsLeft: "%{seconds} s left",
  minutesLeft: "about %{minutes} min left",
  hoursLeft: "about %{hours} h left",
  hoursAndMinutesLeft: "about %{hours} h %{minutes} min left",
};

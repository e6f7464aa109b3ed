export const files = {
  title: "File",
  uploading: "Uploading",
  checking: "Checking",
  cancelUpload: "Cancel upload",
  source: { camera: "Camera", photos: "Photos", files: "Files" },
  videoFrom: { camera: "Video from Camera", photos: "Video from Photos" },
  unnamed: { image: "Photo", video: "Video" },
  pickFailed: {
    camera: "The camera could not be used. Try again, or choose from Photos.",
    photos: "That could not be read. Download it to this device, then choose it again.",
    files: "That file could not be read. Save it to this device, then choose it again.",
  },
  cameraRefused:
    "This app is not allowed to use the camera. Allow it in the phone's settings, or choose from Photos.",
  openSettings: "Open settings",
  tooLarge: "That file is too large. The limit is {{megabytes}} MB.",
  onlyType: {
    sheet: "That type of file is not accepted. Use a CSV or an Excel (.xlsx) file.",
    program:
      "That type of file is not accepted. Use a Word (.docx), PowerPoint (.pptx) or PDF file. Save an older one again in one of those.",
  },
  externalActionFailed: "That could not be opened. Try again.",
  size: { KB: "{{value, number}} KB", MB: "{{value, number}} MB" },
  pages_one: "1 page",
  pages_other: "{{count, number}} pages",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  rotate: "Rotate",
  fullScreen: "Full screen",
  openWith: "Open with…",
  noPreview: "This type of file has no preview. Open it in another app.",
  picture: {
    title: "Picture",
    gone: "This picture is no longer stored. Remove it, or add it again.",
    unreachable: "This picture could not be loaded. Check your connection.",
  },
  unavailable: {
    title: "File unavailable",
    message: "It is no longer on the server. Upload it again, or ask for a new copy.",
  },
  unreadable: {
    title: "Cannot show this file",
    message: "It may be damaged. Another app may be able to open it.",
  },
  locked: {
    title: "This PDF has a password",
    message: "Ask whoever sent it for the password.",
    wrong: "That password did not open it.",
    enter: "Enter password",
    label: "Password",
    confirm: "Open",
  },
} as const

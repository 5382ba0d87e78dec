import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { DeviceEventEmitter, useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import useField from '../../hooks/useField';
import useOwnFileLink from '../../hooks/useOwnFileLink';
import useServerLink from '../../hooks/useServerLink';
import { typography } from '../../styles/tokens';
import { OVERLAY_OPENED } from '../modals/Overlay';

/** Keeps a form's field and the editor page in step. `frameProps` go to the `EditorFrame`. */
export default function useEditorBridge({ form, name, label, placeholder, autoFocus, withEmbeds }) {
  const { value, onChange, onBlur, ref: fieldRef, error } = useField(form, name);
  const { name: scheme, colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const frame = useRef();
  const htmlInPage = useRef();
  const [starts, setStarts] = useState(0);
  const [height, setHeight] = useState(0);
  const [focused, setFocused] = useState(false);
  const [selection, setSelection] = useState({ formats: [] });
  const [sheet, setSheet] = useState();
  const fetchOwnLink = useOwnFileLink();
  const toServer = useServerLink();
  const { getValues } = form;
  const invalid = Boolean(error);

  const send = useCallback(
    (type, payload) => frame.current?.post(JSON.stringify({ type, payload })),
    [],
  );

  const focus = useCallback(() => {
    frame.current?.focus();
    send('focus');
  }, [send]);

  useImperativeHandle(fieldRef, () => ({ focus }), [focus]);

  useEffect(() => {
    const variables = { ...colors, scheme, size: `${typography.reading.fontSize * fontScale}px` };
    if (starts) send('configure', { label, placeholder, invalid, variables, withEmbeds });
  }, [starts, send, label, placeholder, invalid, colors, scheme, fontScale, withEmbeds]);

  useEffect(() => {
    // `value` can lag a keystroke behind, and loading old text would break a composition.
    const html = getValues(name) ?? '';
    if (!starts || html === htmlInPage.current) return;
    htmlInPage.current = html;
    send('load', html);
  }, [starts, send, value, getValues, name]);

  useEffect(() => {
    if (starts && autoFocus) focus();
  }, [starts, autoFocus, focus]);

  useEffect(() => {
    const listener = DeviceEventEmitter.addListener(OVERLAY_OPENED, () => send('blur'));
    return () => listener.remove();
  }, [send]);

  const handlers = {
    ready() {
      htmlInPage.current = '';
      setStarts((count) => count + 1);
    },
    change(html) {
      htmlInPage.current = html;
      onChange(html);
    },
    focus: () => setFocused(true),
    blur() {
      setFocused(false);
      onBlur();
    },
    height: setHeight,
    selection: setSelection,
    tapped: (tool) => setSheet({ tool }),
    async pictureWanted(fileKey) {
      const url = await fetchOwnLink(fileKey).catch(() => undefined);
      if (url) send('showPicture', { fileKey, url: toServer(url) });
    },
  };

  function onMessage(message) {
    const { type, payload } = JSON.parse(message);
    handlers[type](payload);
  }

  function run(command, argument) {
    frame.current.focus();
    send('run', { command, argument });
  }

  const frameProps = { ref: frame, onMessage };
  return { ready: starts > 0, height, focused, selection, error, run, sheet, setSheet, frameProps };
}

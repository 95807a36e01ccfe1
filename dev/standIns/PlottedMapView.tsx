import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text, Touchable } from '../../src/components/ui';
import { createThemedStyles, radii, sizes, spacing, useColors } from '../../src/theme';
import type { Coordinates } from '../../src/types/device';
import type { MapBounds, MapMarker, MapViewProps } from '../../src/types/map';
import { getLongitudeScale } from '../../src/utils/geography';

const MARKER_WIDTH = 92;
const MARKER_HEIGHT = sizes.touchTarget;

type Point = { left: number; top: number };

/** Plots the markers to scale over decorative streets. The browser has no WebView. */
export function PlottedMapView({ markers, userPosition, bounds, onMarkerPress }: MapViewProps) {
  const styles = useStyles();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const projectPoint = layout && bounds && createProjection(bounds, layout);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <Streets />
      {projectPoint && userPosition && <View style={[styles.user, projectPoint(userPosition)]} />}
      {projectPoint &&
        selectVisibleMarkers(markers, projectPoint, layout).map((marker) => (
          <Touchable
            key={marker.id}
            onPress={() => onMarkerPress(marker.id)}
            style={[styles.marker, projectPoint(marker)]}
          >
            <View style={[styles.label, marker.isHighlighted && styles.highlighted]}>
              <Text
                variant="badge"
                numberOfLines={1}
                color={marker.isHighlighted ? 'onPrimary' : 'text'}
              >
                {marker.label}
              </Text>
            </View>
            <Text variant="badge" numberOfLines={1}>
              {marker.name}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

function createProjection(bounds: MapBounds, { width, height }: LayoutRectangle) {
  const center = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  const longitudeScale = getLongitudeScale(center.lat);
  const pixelsPerDegree = Math.min(
    (width - MARKER_WIDTH - spacing.sm) / ((bounds.east - bounds.west) * longitudeScale),
    (height - MARKER_HEIGHT - spacing.sm) / (bounds.north - bounds.south),
  );
  return ({ lat, lng }: Coordinates): Point => ({
    left: width / 2 + (lng - center.lng) * longitudeScale * pixelsPerDegree,
    top: height / 2 - (lat - center.lat) * pixelsPerDegree,
  });
}

/** Omits each marker that crosses the map's edge or overlaps an earlier one. */
function selectVisibleMarkers(
  markers: MapMarker[],
  projectPoint: (coordinates: Coordinates) => Point,
  { width, height }: LayoutRectangle,
): MapMarker[] {
  const visibleMarkers: MapMarker[] = [];
  for (const marker of markers) {
    const { left, top } = projectPoint(marker);
    const isInside =
      Math.min(left, width - left) >= MARKER_WIDTH / 2 &&
      Math.min(top, height - top) >= MARKER_HEIGHT / 2;
    const hasOverlap = visibleMarkers
      .map(projectPoint)
      .some(
        (other) =>
          Math.abs(other.left - left) < MARKER_WIDTH && Math.abs(other.top - top) < MARKER_HEIGHT,
      );
    if (isInside && !hasOverlap) visibleMarkers.push(marker);
  }
  return visibleMarkers;
}

function Streets() {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 -262 350 700" preserveAspectRatio="xMidYMid slice">
      <Path
        d="M170 -22L293 -28L305 38L162 62ZM0 268L124 254L142 330L0 372Z"
        fill={colors.successFill}
      />
      <Path
        d="M-10 150C60 118 110 170 190 160S300 128 360 140"
        stroke={colors.chartBar}
        strokeOpacity={0.6}
        strokeWidth={22}
        fill="none"
      />
      <Path
        d="M-5 90L355 30M-5 38L355 112M8 -262L166 438M193 -262L125 438M251 -262L376 438M-5 -14L355 -31M-5 -170L355 -110M-5 269L355 228M-5 373L355 267"
        stroke={colors.surface}
        strokeWidth={7}
      />
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    marginTop: -MARKER_HEIGHT / 2,
  },
  label: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px -2px ${colors.backdrop}`,
  },
  highlighted: { backgroundColor: colors.primary },
  user: {
    position: 'absolute',
    width: sizes.iconSmall,
    height: sizes.iconSmall,
    margin: -sizes.iconSmall / 2,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 10px ${colors.brandLight}55`,
  },
}));

import { z } from 'zod';

import type { Box, Position } from '@/shared/domain/geo';

import type { HttpClient } from '../http';
import { ServiceError } from '../service-error';
import type { Dataset } from './datasets';
import { geoJsonPointSchema, type Properties, propertiesSchema } from './properties';

type Feature = Position & { properties: Properties };

type FeatureReader = (http: HttpClient, dataset: Dataset, homeArea: Box) => Promise<Feature[]>;

// A province's glass banks weigh about 3 MB.
const EXPORT_LIMITS = { maxReplyBytes: 6_000_000, deadlineMs: 30_000 };
const MAX_ARCGIS_PAGES = 5;

/** A feature without a point reads as null. */
function featuresOf(feature: z.ZodType<Feature>): z.ZodType<(Feature | null)[]> {
  return z.array(feature.nullable().catch(null));
}

const geoJsonSchema = z.object({
  features: featuresOf(
    z
      .object({ geometry: geoJsonPointSchema, properties: propertiesSchema })
      .transform(({ geometry, properties }) => ({ ...geometry, properties })),
  ),
});

const arcGisSchema = z.object({
  features: featuresOf(
    z
      .object({
        geometry: z.object({ x: z.number(), y: z.number() }),
        attributes: propertiesSchema,
      })
      .transform(({ geometry: { x, y }, attributes }) => ({
        lat: y,
        lng: x,
        properties: attributes,
      })),
  ),
  exceededTransferLimit: z.boolean().catch(false),
});

const readGeoJson: FeatureReader = async (
  http,
  { url, positionField },
  { south, west, north, east },
) => {
  const where = `in_bbox(${positionField},${south},${west},${north},${east})`;
  const params = positionField ? { where } : undefined;
  const { features } = await http.request({ url, params, schema: geoJsonSchema, ...EXPORT_LIMITS });
  return features.filter((feature) => feature !== null);
};

const readArcGis: FeatureReader = async (http, { id, url }) => {
  const query = { where: '1=1', outFields: '*', outSR: 4326, f: 'json' };
  let features: (Feature | null)[] = [];
  for (let page = 0; page < MAX_ARCGIS_PAGES; page += 1) {
    // A layer that cannot page refuses even an offset of 0.
    const params = page === 0 ? query : { ...query, resultOffset: features.length };
    const reply = await http.request({ url, params, schema: arcGisSchema, ...EXPORT_LIMITS });
    features = features.concat(reply.features);
    if (!reply.exceededTransferLimit) return features.filter((feature) => feature !== null);
  }
  throw new ServiceError('bad-reply', `${id} has more than ${MAX_ARCGIS_PAGES} pages`);
};

export const FEATURE_READERS: Record<Dataset['format'], FeatureReader> = {
  geojson: readGeoJson,
  arcgis: readArcGis,
};

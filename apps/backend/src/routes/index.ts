import { authRoutes } from "./auth.routes";
import { catalogueRoutes } from "./catalogue.routes";
import { categoryEditorRoutes } from "./category-editor.routes";
import { collectorRoutes } from "./collectors.routes";
import { companyRoutes } from "./company.routes";
import { contributionRoutes } from "./contributions.routes";
import { geoRoutes } from "./geo.routes";
import { healthRoutes } from "./health.routes";
import { meRoutes } from "./me.routes";
import { moderationRoutes } from "./moderation.routes";
import { problemRoutes } from "./problems.routes";
import { teamRoutes } from "./team.routes";

export const ROUTE_GROUPS = [
  healthRoutes,
  catalogueRoutes,
  geoRoutes,
  authRoutes,
  meRoutes,
  contributionRoutes,
  problemRoutes,
  moderationRoutes,
  categoryEditorRoutes,
  companyRoutes,
  teamRoutes,
  collectorRoutes,
];
